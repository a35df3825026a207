import { lengthOfSpans, mergeSpans, type RouteWarning, type Span, WARNING_KINDS } from '@convoy/core';

export interface WarnedSpan extends Span {
  kind: RouteWarning['kind'];
}

/** One warning of each kind that there is, from spans in the order of the route. */
export function toWarnings(warned: WarnedSpan[]): RouteWarning[] {
  return WARNING_KINDS.flatMap((kind) => {
    const rounded = warned
      .filter((span) => span.kind === kind)
      .map(({ fromM, toM }) => ({ fromM: Math.round(fromM), toM: Math.round(toM) }));
    const spans = mergeSpans(rounded, 1).filter(({ fromM, toM }) => toM > fromM);
    return spans.length > 0 ? [{ kind, distanceM: lengthOfSpans(spans), spans }] : [];
  });
}

/** The spans of a route that begins `startM` into a longer one. */
export function warnedSpansOf(warnings: RouteWarning[] = [], startM = 0): WarnedSpan[] {
  return warnings.flatMap(({ kind, spans }) =>
    spans.map(({ fromM, toM }) => ({ kind, fromM: startM + fromM, toM: startM + toM })),
  );
}
