const TESTS = '\\.test\\.tsx?$|/test/';

const never = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to,
});

/** Each imports only those before it, so no cycle can run between folders. */
const DOMAIN_FOLDERS = [
  ...['model', 'calendar', 'text', 'catalog', 'figures', 'log', 'athlete', 'race', 'workout'],
  ...['generator', 'program', 'plan', 'timer', 'progress', 'files', 'sync'],
];

const inDomain = (folders) => `^domain/src/(${folders.join('|')})/`;

const folderOrder = DOMAIN_FOLDERS.map((folder, index) =>
  never(`${folder}-imports-only-earlier-folders`, inDomain([folder]), {
    path: '^domain/src/',
    pathNot: inDomain(DOMAIN_FOLDERS.slice(0, index + 1)),
  }),
);

export default {
  forbidden: [
    never('no-cycles', '', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    ...folderOrder,
    never('every-domain-folder-has-a-place', `^(?!${inDomain(DOMAIN_FOLDERS)})domain/src/`, {}),
    never('threads-know-no-scheduler', '^domain/src/program/threads/', {
      path: '^domain/src/program/season/',
    }),
    never('domain-is-pure', '^domain/src/(?!files/)', {
      pathNot: '^domain/|node_modules/(zod|date-fns)/',
    }),
    never('files-need-no-platform', '^domain/src/files/', { dependencyTypes: ['core'] }),
    never('frontend-shares-only-domain', '^frontend/', { path: '^backend/' }),
    never('backend-shares-only-domain', '^backend/', { path: '^frontend/' }),
    never('screens-go-through-hooks', '^frontend/(app|components)/', {
      path: '^frontend/(services|store)/',
    }),
    never('hooks-draw-nothing', '^frontend/(hooks|store)/', {
      path: '^frontend/(app|components)/',
    }),
    never('services-know-no-react', '^frontend/services/', {
      path: '^frontend/(app|components|hooks|store)/|node_modules/(@types/)?react/',
    }),
    never('controllers-go-through-services', '^backend/src/controller/', {
      path: '^backend/src/repository/',
    }),
    never('sql-stays-in-repositories', '^backend/src/(controller|service)/', {
      path: 'node_modules/(drizzle-orm|(@types/)?pg|@electric-sql)/',
    }),
    never('http-stays-in-controllers', '^backend/src/(service|repository)/', {
      path: '^backend/src/controller/|node_modules/@?fastify',
    }),
    never('repositories-know-no-services', '^backend/src/repository/', {
      path: '^backend/src/service/',
    }),
    never('imports-resolve', '', { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^frontend/dist/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
