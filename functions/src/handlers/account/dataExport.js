import { readAccountData } from '../../services/account/readAccountData.js';
import { defineCallable } from '../defineCallable.js';

export const exportAccountData = defineCallable({
  handler: (dependencies, { user }) => readAccountData(dependencies, user),
});
