import { memo, type ReactElement } from 'react';
import { FeedAge } from '@/components/incidents/FeedAge';
import { IncidentLinkRow } from '@/components/incidents/IncidentLinkRow';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { noticesQuery } from '@/core/following/queries';
import type { Journey } from '@/domain/road/journey';
import { bearsOn, noticesInForce } from '@/domain/road/notices';
import { noticeScope } from '@/helpers/placeWords';
import { useAnswer } from '@/hooks/useAnswer';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useOpenIncidents } from './useOpenIncidents';

function RouteIncidents({ journey }: { journey: Journey }): ReactElement {
  const { t } = useFormat();
  const { feed, shown, count } = useOpenIncidents(journey);
  return (
    <>
      <FeedAge data={feed.data} isError={feed.isError} />
      {count > 0 && (
        <Card title={t('plan.incidents', { count })}>
          {shown.map((row) => (
            <IncidentLinkRow key={row.id} row={row} testID="plan-incident" />
          ))}
          {count > shown.length && (
            <Text variant="label" color="secondary">
              {t('plan.moreIncidents')}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}

function RouteNotices({ journey }: { journey: Journey }): ReactElement | null {
  const format = useFormat();
  const { t, inLanguage } = format;
  const now = useNow();
  const { data } = useAnswer(noticesQuery);
  const notices = noticesInForce(data?.rows ?? [], now).filter((notice) => bearsOn(notice, journey));
  if (notices.length === 0) return null;
  return (
    <Card title={t('plan.notices')}>
      {notices.map((notice) => (
        <Row
          key={notice.id}
          icon="megaphone-outline"
          tone="warning"
          caption={noticeScope(notice, now, format)}
          title={inLanguage(notice.title, notice.titleHi)}
          detail={inLanguage(notice.body, notice.bodyHi)}
          testID="plan-notice"
        />
      ))}
    </Card>
  );
}

/** The open incidents and the notices that a journey will meet. */
export const RouteNews = memo(function RouteNews({ journey }: { journey: Journey }): ReactElement {
  return (
    <>
      <RouteIncidents journey={journey} />
      <RouteNotices journey={journey} />
    </>
  );
});
