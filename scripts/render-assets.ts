/** Renders every PNG under assets/ from its SVG source or from the theme. */
import { renderAppIcons } from './render-app-icons';
import { renderMarkers } from './render-markers';

void Promise.all([renderAppIcons(), renderMarkers()]);
