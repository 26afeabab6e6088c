import {dashboardScenes} from './events/dashboard';
import {editorScenes} from './events/editor';
import {homeScenes} from './events/home';

export const scenes = {...homeScenes, ...editorScenes, ...dashboardScenes};
