export { ReplacementsScreen as default } from '../../features/replacements/replacements-screen';
