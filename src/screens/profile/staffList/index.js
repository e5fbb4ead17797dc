import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';

import { useCreateInviteMutation, useListInvitesQuery } from '../../../api/invites';
import { useListMembersInfiniteQuery } from '../../../api/members';
import { getPageItems, getPagingControls } from '../../../api/paging';
import SubmitButton from '../../../components/buttons/submitButton';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import PagedList from '../../../components/lists/pagedList';
import EmptyState from '../../../components/states/emptyState';
import QueryState from '../../../components/states/queryState';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { useTranslation } from '../../../translations';
import InviteList from './InviteList';
import InviteSheet from './InviteSheet';
import MemberRow from './MemberRow';

const getUserId = (member) => member.userId;

const renderMember = (member) => <MemberRow member={member} />;

const StaffList = ({ navigation }) => {
  const { t } = useTranslation();
  const membersQuery = useListMembersInfiniteQuery();
  const invitesQuery = useListInvitesQuery();
  const [createInvite] = useCreateInviteMutation();
  // The invite outlives `isVisible`, so the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ invite: null, isVisible: false });
  const members = getPageItems(membersQuery.data);

  const openInvite = (invite) => setSheet({ invite, isVisible: true });
  const creation = useAsyncAction(async () => openInvite(await createInvite().unwrap()));

  const invites = (
    <QueryState
      query={invitesQuery}
      isEmpty={invitesQuery.data?.length === 0}
      empty={
        members.length === 1 && (
          <EmptyState
            title={t('profile.staff.emptyTitle')}
            message={t('profile.staff.emptyMessage')}
          />
        )
      }
    >
      {(items) => <InviteList invites={items} onOpen={openInvite} />}
    </QueryState>
  );

  return (
    <Screen
      header={<HeaderBand title={t('profile.staff.title')} onBack={navigation.goBack} />}
      footer={
        membersQuery.data && (
          <SubmitButton
            icon={UserRoundPlus}
            label={t('profile.invite.create')}
            isBusy={creation.isBusy}
            error={creation.errorText}
            onPress={creation.runAction}
          />
        )
      }
      isScrollable={false}
    >
      <QueryState query={membersQuery}>
        {() => (
          <PagedList
            items={members}
            getKey={getUserId}
            renderItem={renderMember}
            footer={invites}
            isLoadingMore={membersQuery.isFetchingNextPage}
            onEndReached={getPagingControls(membersQuery).loadMore}
            onRefresh={() => Promise.all([membersQuery.refetch(), invitesQuery.refetch()])}
          />
        )}
      </QueryState>
      {sheet.invite && (
        <InviteSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
      )}
    </Screen>
  );
};

export default StaffList;
