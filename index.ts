import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { boot } from '@/app/boot';

boot();
registerRootComponent(App);
