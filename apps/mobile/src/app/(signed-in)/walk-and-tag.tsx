export { WalkAndTagScreen as default } from '../../features/places/walk-and-tag-screen';
