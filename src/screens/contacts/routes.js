import { ContactDetailScreen } from './detail/ContactDetailScreen';
import { EditContactScreen } from './detail/EditContactScreen';
import { ExportContactsScreen } from './files/ExportContactsScreen';
import { ImportContactsScreen } from './files/ImportContactsScreen';
import { ImportPreviewScreen } from './files/ImportFlow';
import { GroupsScreen } from './groups/GroupsScreen';
import { ContactSubsetScreen } from './list/ContactSubsetScreen';

export const contactsRoutes = [
  { name: 'ContactDetail', component: ContactDetailScreen, path: 'contacts/:contactId' },
  { name: 'EditContact', component: EditContactScreen, path: 'contacts/:contactId/edit' },
  { name: 'ContactSubset', component: ContactSubsetScreen },
  { name: 'Groups', component: GroupsScreen, path: 'groups' },
  { name: 'ImportContacts', component: ImportContactsScreen, path: 'import' },
  { name: 'ImportPreview', component: ImportPreviewScreen },
  { name: 'ExportContacts', component: ExportContactsScreen },
];
