export { ProofScreen as default } from '../../features/proof/proof-screen';
