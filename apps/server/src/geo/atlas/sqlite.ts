import { pathToFileURL } from 'node:url';
import Database from 'libsql';

type Value = string | number | Uint8Array | null;

/** One SQLite file. Numbers are bound as reals, so a query casts those that a virtual table needs whole. */
export class Sqlite {
  private readonly statements = new Map<string, Database.Statement>();

  private constructor(private readonly database: Database.Database) {}

  /** A file is written once, aside, and moved into place whole, so it needs no journal. */
  static create(file: string): Sqlite {
    const sqlite = new Sqlite(new Database(file));
    sqlite.exec('pragma journal_mode = off; pragma cache_size = -32000; begin');
    return sqlite;
  }

  static open(file: string): Sqlite {
    const sqlite = new Sqlite(new Database(`${pathToFileURL(file).href}?mode=ro&immutable=1`));
    sqlite.exec('pragma cache_size = -4000');
    return sqlite;
  }

  exec(sql: string): void {
    this.database.exec(sql);
  }

  run(sql: string, ...values: Value[]): void {
    this.prepared(sql).run(values);
  }

  rows<Row extends Value[]>(sql: string, ...values: Value[]): Row[] {
    return this.prepared(sql).raw().all(values) as Row[];
  }

  close(): void {
    if (this.database.inTransaction) this.exec('commit');
    this.statements.clear();
    this.database.close();
  }

  private prepared(sql: string): Database.Statement {
    let statement = this.statements.get(sql);
    if (!statement) this.statements.set(sql, (statement = this.database.prepare(sql)));
    return statement;
  }
}
