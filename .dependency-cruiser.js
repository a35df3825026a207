const SERVER_WIRING = '^apps/server/src/[^/]+\\.ts$';

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    {
      name: 'folders-depend-one-way',
      comment:
        'Move what both need into the lower folder, or let the higher one attach by a hook: see docs/architecture.md.',
      severity: 'error',
      scope: 'folder',
      from: {},
      to: { circular: true },
    },
    {
      name: 'wiring-is-on-top',
      comment:
        'The files at the root of the server import every folder, so a folder may take only their types.',
      severity: 'error',
      from: { path: '^apps/server/src/[^/]+/', pathNot: '^apps/server/src/(cli|demo|operator)/' },
      to: { path: SERVER_WIRING, dependencyTypesNot: ['type-only'] },
    },
  ],
  options: {
    includeOnly: '^apps/server/src/',
    exclude: ['\\.test\\.tsx?$', '/access/walk/'],
    // A type that two folders share ties them together as much as a function does.
    tsPreCompilationDeps: true,
  },
};
