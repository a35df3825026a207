import { appendFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../database/database';

// The embedded database has one connection, so a transaction that read every row would hold up every request.
// Tables are copied in small pieces instead, and one short transaction then copies again those that have changed.

const PIECE_BYTES = 128 * 1024;
/** How much of a table is measured at once, in Postgres's blocks of 8 kB. */
const BLOCKS_PER_SURVEY = 32;
const [BEFORE_ALL_ROWS, AFTER_ALL_ROWS] = ['(0,0)', '(4294967294,65535)'];

/** Changes whenever a row among those selected is added, changed or deleted, and reads none of their columns. */
const FINGERPRINT = `coalesce(bit_xor(hashtidextended(ctid, age(xmin)::bigint - age('3'::xid))), 0)::text`;

interface Table {
  name: string;
  /** SQL for the stored size of a row. */
  rowBytes: string;
}

/** The rows that lie between two addresses in a table's file. */
interface Piece {
  after: string;
  upTo: string;
  file: string;
  fingerprint?: string;
}

/** Every table, each after those that it refers to. */
async function tablesInOrder({ pool }: Database): Promise<Table[]> {
  const { rows } = await pool.query(`select relname::text as name,
    array(select (select relname::text from pg_class where oid = confrelid) from pg_constraint where conrelid = own.oid and contype = 'f') as parents,
    (select string_agg(format('coalesce(pg_column_size(%I), 0)', attname), ' + ') from pg_attribute
      where attrelid = own.oid and attnum > 0 and not attisdropped) as "rowBytes"
    from pg_class own where relnamespace = 'public'::regnamespace and relkind = 'r' order by 1`);
  const tables = rows as (Table & { parents: string[] })[];
  const withParents = (table: (typeof tables)[number]): Table[] => [
    ...tables.filter((other) => other !== table && table.parents.includes(other.name)).flatMap(withParents),
    table,
  ];
  return [...new Set(tables.flatMap(withParents))];
}

/** One table on its way into a file of JSON lines. */
class TableCopy {
  private readonly pieces: Piece[] = [];

  constructor(
    private readonly database: Database,
    private readonly table: Table,
    private readonly file: string,
  ) {}

  async copyAll(): Promise<void> {
    for await (const upTo of this.boundaries()) {
      const after = this.pieces.at(-1)?.upTo ?? BEFORE_ALL_ROWS;
      const piece = { after, upTo, file: `${this.file}.${this.pieces.length}` };
      this.pieces.push(piece);
      await this.copy(piece);
    }
  }

  async catchUp(): Promise<void> {
    const { rows } = await this.database.pool.query(
      `select (select ${FINGERPRINT} from "${this.table.name}" where ctid > piece.after and ctid <= piece.up_to) as fingerprint
        from unnest($1::tid[], $2::tid[]) with ordinality piece(after, up_to, number) order by number`,
      [this.pieces.map(({ after }) => after), this.pieces.map(({ upTo }) => upTo)],
    );
    for (const [index, piece] of this.pieces.entries())
      if (piece.fingerprint !== rows[index].fingerprint) await this.copy(piece);
  }

  async joinPieces(): Promise<void> {
    for (const { file } of this.pieces) {
      await appendFile(this.file, await readFile(file));
      await rm(file);
    }
  }

  /** The address of each piece's last row. The last piece is open, and takes the rows that are added meanwhile. */
  private async *boundaries(): AsyncIterable<string> {
    const [{ pool }, { name, rowBytes }] = [this.database, this.table];
    const size = await pool.query(`select (pg_relation_size('"${name}"') / 8192)::int as blocks`);
    for (let block = 0; block < size.rows[0].blocks; block += BLOCKS_PER_SURVEY) {
      const { rows } = await pool.query(
        `select max(address)::text as last from (
          select ctid as address, sum(${rowBytes}) over (order by ctid) / ${PIECE_BYTES} as piece
          from "${name}" where ctid > $1 and ctid < $2
        ) measured group by piece order by piece`,
        [`(${block},0)`, `(${block + BLOCKS_PER_SURVEY},0)`],
      );
      for (const { last } of rows) yield last;
    }
    yield AFTER_ALL_ROWS;
  }

  private async copy(piece: Piece): Promise<void> {
    const { rows } = await this.database.pool.query(
      `select ${FINGERPRINT} as fingerprint, coalesce(string_agg(row_to_json(each_row)::text || E'\\n', ''), '') as lines
        from "${this.table.name}" each_row where ctid > $1 and ctid <= $2`,
      [piece.after, piece.upTo],
    );
    piece.fingerprint = rows[0].fingerprint;
    await writeFile(piece.file, rows[0].lines);
  }
}

/**
 * Writes each table to `<name>.jsonl` as all of them stood at one moment, and gives their names in loading order.
 * `atThatMoment` runs in the same transaction, and must be quick.
 */
export async function writeSnapshot(
  database: Database,
  folder: string,
  atThatMoment: () => Promise<void>,
): Promise<string[]> {
  const tables = await tablesInOrder(database);
  const copies = tables.map((table) => new TableCopy(database, table, join(folder, `${table.name}.jsonl`)));
  for (const copy of copies) await copy.copyAll();
  // This leaves the transaction only what changes in the last instant.
  for (const copy of copies) await copy.catchUp();
  await database.transaction(async () => {
    await database.pool.query('set transaction isolation level repeatable read');
    for (const copy of copies) await copy.catchUp();
    await atThatMoment();
  });
  for (const copy of copies) await copy.joinPieces();
  return tables.map(({ name }) => name);
}
