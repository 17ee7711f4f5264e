export { ChannelScreen as default } from '../../../features/chat/channel-screen';
