import { escapeXml } from '@convoy/core';
import type { Language } from '@convoy/words';
import { toString as drawQr } from 'qrcode/lib/browser';

interface Section {
  title: string;
  rows: string[][];
  whenEmpty?: string;
}

interface Sheet {
  language: Language;
  title: string;
  summary: string;
  join: { url: string; words: string } | null;
  map: { svg: string; words: string } | null;
  sections: Section[];
}

function sectionHtml({ title, rows, whenEmpty = '' }: Section): string {
  const table = rows
    .map((cells) => `<tr>${cells.map((cell) => `<td>${escapeXml(cell)}</td>`).join('')}</tr>`)
    .join('');
  return `<h2>${escapeXml(title)}</h2>${table ? `<table>${table}</table>` : `<p>${escapeXml(whenEmpty)}</p>`}`;
}

/** The route sheet's markup. It has no words of its own, and escapes all that it is given. */
export async function sheetHtml({ language, title, summary, join, map, sections }: Sheet): Promise<string> {
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeXml(title)}</title>
<style>body{font:14px/1.4 system-ui,sans-serif;color:#000;background:#fff;max-width:720px;margin:16px auto;padding:0 16px}header{display:flex;justify-content:space-between;gap:16px}
header svg{width:120px}h1{margin:0}h2{font-size:16px;margin:20px 0 4px}table{width:100%;border-collapse:collapse}td{border-top:1px solid #bbb;padding:4px 8px 4px 0}
td:first-child{width:1%;white-space:nowrap;font-weight:600}tr{break-inside:avoid}.map{width:100%;box-sizing:border-box;border:1px solid #bbb;margin-top:12px}</style>
<header><div><h1>${escapeXml(title)}</h1><p>${escapeXml(summary)}</p></div>
${join ? `<div>${await drawQr(join.url, { type: 'svg', margin: 0 })}<br><b>${escapeXml(join.words)}</b></div>` : ''}</header>
${map ? `<img class="map" alt="${escapeXml(map.words)}" src="data:image/svg+xml,${encodeURIComponent(map.svg)}">` : ''}
${sections.map(sectionHtml).join('\n')}<p><small>© OpenStreetMap contributors · © OpenMapTiles</small></p></html>`;
}
