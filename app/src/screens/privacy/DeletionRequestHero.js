import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { joinDetails } from '../../utils/joinDetails';
import { DeletionBadge } from './DeletionBadge';
import { getSubjectName } from './getSubjectName';

export const DeletionRequestHero = ({ request }) => {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AppText variant="title" numberOfLines={2}>
        {getSubjectName(request)}
      </AppText>
      <Row>
        <Column flex={1}>
          <AppText colour="secondary">
            {joinDetails(t(`privacy.subjectKinds.${request.subject_kind}`), request.org_name)}
          </AppText>
        </Column>
        <DeletionBadge request={request} />
      </Row>
    </Column>
  );
};
