import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from '@/lib/routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();
