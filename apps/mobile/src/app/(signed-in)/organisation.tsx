export { OrganisationScreen as default } from '../../shell/organisation-screen';
