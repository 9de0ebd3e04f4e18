import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { canBookVisits } from '../../domain/record/patients';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { usePastVisits } from '../../hooks/visits/useVisits';
import { HomeTile } from '../HomeTile';

function BookingTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useStore(useServices().visitDraft.store, ({ draft }) => draft !== null);
  return (
    <HomeTile
      icon={Video}
      tone="info"
      title={t('visits.title')}
      subtitle={t(hasDraft ? 'visits.home.draftSubtitle' : 'visits.home.tileSubtitle')}
      onPress={() => navigation.navigate('BookVisit')}
    />
  );
}

function PastVisitsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HomeTile
      icon={Video}
      tone="info"
      title={t('visits.title')}
      subtitle={t('auth.cover.pastVisitsOnly')}
      onPress={() => navigation.navigate('PastVisits')}
    />
  );
}

function FormerCoverTile() {
  return usePastVisits().data?.length > 0 && <PastVisitsTile />;
}

/** A contract without doctor visits has no tile, unless it had visits before it changed. */
export function VisitTile() {
  const { account } = useSession();
  if (canBookVisits(account, new Date())) return <BookingTile />;
  return account.telemedEligible ? <PastVisitsTile /> : <FormerCoverTile />;
}
