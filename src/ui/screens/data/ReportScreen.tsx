import { useMemo } from 'react';

import type { TextFile } from '../../../data/device/device';
import { reportAsPage, reportAsText } from '../../../data/report/reportFiles';
import { writeReport, type ReportTable } from '../../../i18n/report';
import { dotted } from '../../../i18n/words';
import { BlindSpotHint } from '../../components/BlindSpotHint';
import { forRouteChild } from '../../components/childScreens';
import { FeverChart } from '../../components/FeverChart';
import { StackScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useHost, useSetting } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Row, Section, Stack } from '../../primitives/Layout';
import { Hint } from '../../primitives/Notice';
import { Text } from '../../primitives/Text';
import { themedStyles } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';

interface TableProps {
  table: ReportTable;
  /** A phone is too narrow for columns, so each row becomes a heading, a figure and lines under them. */
  stack(row: string[]): [heading?: string, figure?: string, ...lines: string[]];
}

function Table({ table, stack }: TableProps) {
  const styles = useStyles();
  return (
    <Section title={table.title}>
      <Card>
        {table.rows.map(stack).map(([heading, figure, ...lines], index) => (
          <Stack key={index} style={index > 0 && styles.laterRow}>
            <Row spread>
              <Text variant="strong">{heading}</Text>
              <Text variant="small">{figure}</Text>
            </Row>
            <Text variant="small" tone="second">
              {lines.join('\n')}
            </Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

export const ReportScreen = forRouteChild(function Report({ overview }) {
  const { words, device } = useHost();
  const { t } = words;
  const styles = useStyles();
  const unit = useSetting('unit');
  const now = useNow();
  const { run } = useTask();
  const report = useMemo(() => writeReport(words, overview, unit, now), [words, overview, unit, now]);
  const { days, log } = report;
  const share = (file: TextFile) => void run(() => device.files.share(file), 'file');

  const actions = (
    <Row wrap gap="m">
      <Button
        grow
        kind="secondary"
        icon="report"
        label={t('report.shareText')}
        onPress={() => share(reportAsText(report, words))}
      />
      <Button
        grow
        icon="export"
        label={t('report.sharePage')}
        onPress={() => share(reportAsPage(report, words))}
      />
    </Row>
  );
  return (
    <StackScreen title={t('report.title')} child={overview.child} footer={actions}>
      <Stack>
        <Text variant="strong">{report.age}</Text>
        <Text variant="small" tone="second">
          {report.period}
        </Text>
      </Stack>
      <BlindSpotHint child={overview.child} />
      <Row wrap style={styles.facts}>
        {report.facts.map(({ label, value, detail }, index) => (
          <Card key={index} accessible style={styles.fact}>
            <Text variant="smallStrong" tone="second">
              {label}
            </Text>
            <Text variant="subheading">{value}</Text>
            <Text variant="small" tone="second">
              {detail}
            </Text>
          </Card>
        ))}
      </Row>
      {log.rows.length > 0 ? (
        <>
          <FeverChart spec={{ ...report.chart, height: 240 }} summary={t('report.chart')} />
          <Table
            table={days}
            stack={([day, peak, ...totals]) => [
              day,
              `${days.columns[1]} ${peak}`,
              ...totals.map((total, index) => `${days.columns[index + 2]}: ${total}`),
            ]}
          />
          <Table table={log} stack={([time, entry, details, who]) => [entry, time, dotted(details, who)]} />
        </>
      ) : (
        <EmptyState icon="report" title={t('report.empty')} />
      )}
      <Hint icon="info">{report.provenance}</Hint>
    </StackScreen>
  );
});

const useStyles = themedStyles((palette) => ({
  facts: { alignItems: 'stretch' },
  fact: { flexGrow: 1, flexBasis: '30%', minWidth: 130, gap: 0, padding: SPACE.m },
  laterRow: { paddingTop: SPACE.s, borderTopWidth: 1, borderColor: palette.border },
}));
