import linkPaths from './link-paths.json' with { type: 'json' };

/** Shared addresses that an installed app opens. They are JSON because the app's build settings read them too. */
export const LINK_PATH_PREFIXES: readonly string[] = linkPaths;
