// Plain JavaScript: Node 20 passes no loader on to workers, so each registers its own before loading TypeScript.
import { register } from 'tsx/esm/api';

register();
await import(process.argv[2]);
