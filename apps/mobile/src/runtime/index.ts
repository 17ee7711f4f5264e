export { AccountProvider } from './account-provider';
export { useAccount, useClient, useServices } from './contexts';
export { currentLanguage, useLanguage, useThemeChoice } from './preferences';
export { RuntimeProvider } from './runtime-provider';
export { useApi, useHasRole, useMe, useModule } from './use-me';
export { usePages, type Pages } from './use-pages';
export { useRefreshOnFocus } from './use-refresh-on-focus';
export { useTagReader, type TagReader } from './use-tag-reader';
export { useWrite } from './use-write';
