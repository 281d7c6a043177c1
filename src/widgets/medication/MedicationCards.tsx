import type { ViewProps } from 'react-native';

import type { MedicationDetail } from '../../features/medication/medicationDetail';
import { groupShortages } from '../../features/medication/officialNotices';
import { AuthorisationBanner } from '../alerts/AuthorisationBanner';
import { AvoidBanner } from '../alerts/AvoidBanner';
import { SafetyNoticesCard } from '../alerts/SafetyNoticesCard';
import { ShortageNotice } from '../alerts/ShortageNotice';
import { RatingCard } from '../rating/RatingCard';
import { AdviceFootnote } from '../sources/AdviceFootnote';
import { FrenchTextNotice } from '../sources/FrenchTextNotice';
import { PresentationsCard } from './PresentationsCard';
import { RecordCard } from './RecordCard';
import { SubstancesCard } from './SubstancesCard';
import { UsesCard } from './UsesCard';

type Props = {
  detail: MedicationDetail;
  scannedCip13: string | undefined;
  onRatingLayout: ViewProps['onLayout'];
};

/** The blocks of the detail, from the most to the least urgent. */
export const MedicationCards = ({ detail, scannedCip13, onRatingLayout }: Props) => {
  const authorisationAlert = detail.summary.alerts.find(alert => alert !== 'avoid');
  return (
    <>
      {authorisationAlert && <AuthorisationBanner alert={authorisationAlert} detail={detail} />}
      {detail.avoidEntry && <AvoidBanner entry={detail.avoidEntry} />}
      <RatingCard detail={detail} onLayout={onRatingLayout} />
      {groupShortages(detail.shortages, detail.presentations).map((group, index) => (
        <ShortageNotice key={index} group={group} />
      ))}
      <UsesCard leaflet={detail.leaflet} />
      <FrenchTextNotice />
      <SafetyNoticesCard detail={detail} />
      <SubstancesCard detail={detail} />
      <PresentationsCard detail={detail} scannedCip13={scannedCip13} />
      <RecordCard detail={detail} />
      <AdviceFootnote />
    </>
  );
};
