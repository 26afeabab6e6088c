import {createNavigationContainerRef} from '@react-navigation/native';
import type {RouteParams} from './routes';

export const navigationRef = createNavigationContainerRef<RouteParams>();
