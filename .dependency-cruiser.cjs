/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: '^packages/domain/src' },
      to: { pathNot: '^packages/domain/src|node_modules/@?date-fns' },
    },
    {
      name: 'packages-do-not-import-apps',
      severity: 'error',
      from: { path: '^packages' },
      to: { path: '^(apps|e2e|bench)' },
    },
    {
      name: 'apps-do-not-import-each-other',
      severity: 'error',
      from: { path: '^apps/([^/]+)' },
      to: { path: '^(apps|e2e|bench)', pathNot: '^apps/$1' },
    },
    {
      name: 'src-holds-only-interfaces',
      severity: 'error',
      from: { path: '^apps/[^/]+/src' },
      to: { path: '^apps/[^/]+/(dev|test|integrations|device)/' },
    },
    {
      name: 'production-has-no-stand-ins',
      severity: 'error',
      from: { path: '^apps/[^/]+/(main|index|integrations|device)' },
      to: { path: '^apps/[^/]+/(dev|test)/' },
    },
    {
      name: 'design-system-knows-no-feature',
      severity: 'error',
      from: { path: '^apps/mobile/src/(ui|forms|backend)' },
      to: { path: '^apps/mobile/src/(features|navigation)' },
    },
  ],
  options: {
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/dist' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
