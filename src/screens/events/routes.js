import { EventDetailScreen } from './detail/EventDetailScreen';
import { StreetMapScreen } from './map/StreetMapScreen';
import { CustomEventScreen } from './schedule/CustomEventScreen';
import { SharedLinksScreen } from './share/SharedLinksScreen';
import { ShareGlobeScreen } from './share/ShareGlobeScreen';

export const eventsRoutes = [
  { name: 'EventDetail', component: EventDetailScreen, path: 'events/:eventId' },
  { name: 'CustomEventEditor', component: CustomEventScreen, path: 'my-event/:eventId?' },
  // A swipe from anywhere but the edge pans the map instead of going back.
  { name: 'StreetMap', component: StreetMapScreen, options: { fullScreenGestureEnabled: false } },
  { name: 'ShareGlobe', component: ShareGlobeScreen },
  { name: 'SharedLinks', component: SharedLinksScreen, path: 'live-links' },
];
