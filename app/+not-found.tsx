export { UnknownRouteScreen as default } from '../src/components/app/UnknownRouteScreen';
