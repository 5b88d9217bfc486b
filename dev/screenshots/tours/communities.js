import { captureRequestStates } from '../captureRequestStates.js';

async function openCommunities({ t, press, waitForText }) {
  await press(new RegExp(`^${t('tabs.messages')}`));
  await press(t('messages:segments.communities'));
  await waitForText('Electric Freight');
}

/** A wide layout also shows the menu button of the list. */
function openCommunityMenu({ page, t }) {
  return page
    .getByRole('button', { name: t('actions.more'), exact: true })
    .last()
    .click();
}

export const tours = [
  {
    name: 'moderator',
    account: 'paid',
    async run(controls) {
      const { page, t, press, waitForText, capture } = controls;
      await openCommunities(controls);
      await waitForText(t('communities:list.mine'));
      await capture('list');
      await captureRequestStates(controls, 'feed', /communities\/[^/]+:runQuery/, () =>
        page.getByText('Grid Storage Europe').click(),
      );
      await press(t('actions.retry'));
      await waitForText(t('communities:reports.review'));
      await capture('feed');
      await press(t('communities:post.options', { name: 'Nadia Rahimi' }));
      await capture('post-menu');
      await press(t('actions.close'));
      await press(t('communities:reports.review'));
      await waitForText(t('communities:reports.keep'));
      await capture('reports');
      await press(t('actions.back'));
      await openCommunityMenu(controls);
      await press(t('communities:members.title'));
      await waitForText('Diego Arrieta');
      await capture('members');
      await press(t('actions.back'));
      await press(t('communities:post.write'));
      await capture('new-post');
    },
  },
  {
    name: 'newcomer',
    account: 'empty',
    async run(controls) {
      const { page, t, press, waitForText, capture } = controls;
      await openCommunities(controls);
      await capture('list-empty');
      await press(t('communities:list.moreSectors'));
      await capture('sectors');
      await press(t('actions.close'));
      await page.getByText('Grid Storage Europe').click();
      await waitForText(t('communities:community.join'));
      await capture('preview');
      const isBesideList = await page
        .getByRole('button', { name: t('communities:list.start'), exact: true })
        .isVisible();
      if (!isBesideList) await press(t('actions.back'));
      await press(t('communities:list.start'));
      await press(t('communities:create.submit'));
      await capture('create');
      await press(t('actions.close'));
      await page.context().setOffline(true);
      await press(t('sectors.energy'));
      await waitForText(t('communities:offline'));
      await capture('offline');
    },
  },
  {
    name: 'states',
    account: 'empty',
    async run(controls) {
      const { t, press, fill, openPath, waitForText, capture } = controls;
      await press(t('tabs.messages'));
      await captureRequestStates(controls, 'list', /documents:runQuery/, () =>
        press(t('messages:segments.communities')),
      );
      await press(t('communities:list.start'));
      await fill(t('communities:create.name'), 'Heat Networks');
      await press(t('communities:create.submit'));
      await waitForText(t('communities:community.emptyTitle'));
      await capture('feed-empty');
      await openCommunityMenu(controls);
      await capture('menu');
      await press(t('communities:reports.title'));
      await waitForText(t('communities:reports.emptyTitle'));
      await capture('reports-empty');
      await press(t('actions.back'));
      await openCommunityMenu(controls);
      await press(t('communities:leave.action'));
      await capture('leave');
      await press(t('communities:leave.confirm'));
      await waitForText(t('communities:list.discover'));
      await openPath('/communities/deleted');
      await waitForText(t('communities:errors.communityNotFound'));
      await capture('not-found');
    },
  },
];
