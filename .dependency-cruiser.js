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
    {
      name: 'packages-wiring-is-on-top',
      comment: 'These files import every folder of their package.',
      severity: 'error',
      from: { path: '^packages/([^/]+)/src/[^/]+/' },
      to: { path: '^packages/$1/src/(index|driver|convoys|car-presenter|car-choices)\\.ts$' },
    },
    {
      name: 'only-routes-import-screens',
      comment: 'Move the part that is shared into a file of its own.',
      severity: 'error',
      from: { pathNot: '^apps/mobile/app/' },
      to: { path: '^apps/mobile/src/(features|shell)/.*Screens?\\.tsx$' },
    },
  ],
  options: {
    includeOnly: '^(apps|packages)/[^/]+/(src|app)/',
    // For the app's `@/` paths.
    tsConfig: { fileName: 'tsconfig.folders.json' },
    exclude: ['\\.test\\.tsx?$', '/access/walk/'],
    // A type that two folders share ties them together as much as a function does.
    tsPreCompilationDeps: true,
  },
};
