import { EventDetailScreen } from './detail/EventDetailScreen';
import { StreetMapScreen } from './map/StreetMapScreen';
import { CustomEventScreen } from './schedule/CustomEventScreen';
import { SharedLinksScreen } from './share/SharedLinksScreen';
import { ShareGlobeScreen } from './share/ShareGlobeScreen';

/** A swipe from anywhere but the edge drags the map instead of going back. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const eventsRoutes = [
  { name: 'EventDetail', component: EventDetailScreen, path: 'events/:eventId' },
  { name: 'CustomEventEditor', component: CustomEventScreen, path: 'my-event/:eventId?' },
  { name: 'StreetMap', component: StreetMapScreen, options: EDGE_SWIPE_ONLY },
  { name: 'ShareGlobe', component: ShareGlobeScreen },
  { name: 'SharedLinks', component: SharedLinksScreen, path: 'live-links' },
];
