import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { defineBackgroundTasks } from '@/core/background/tasks';
import { startCore } from '@/core/start';

defineBackgroundTasks();
void startCore();
registerRootComponent(App);
