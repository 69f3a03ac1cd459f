import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Text } from '../components/basics/Text';
import { Button } from '../components/controls/Button';
import { Banner } from '../components/feedback/Banner';
import { Card } from '../components/layout/Card';
import { Cards, Page } from '../components/layout/Page';
import { Row } from '../components/layout/Row';
import { describeError } from '../core/refusal';
import { useActions, useServices } from '../hooks/useAppStore';
import { useLayout } from '../hooks/useLayout';
import { useTask } from '../hooks/useTask';

/** Takes the place of screens that failed to draw. The store lives on, so the data can still leave. */
export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { backUpNow } = useActions();
  const { device } = useServices();
  const { insets } = useLayout();
  const { run, busy, failure } = useTask();

  useEffect(() => device.hideSplash(), [device]);

  return (
    <Page title="Dayperch">
      <Cards clearance={insets.bottom}>
        <Card washed role="alert">
          <Row
            icon="construct"
            hue="amber"
            title="Something went wrong"
            caption="This screen could not be drawn. Your days are untouched."
          />
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
          <Button
            label="Export my data"
            look="tinted"
            disabled={busy}
            onPress={() => run(backUpNow)}
          />
          {failure && <Banner {...failure} />}
        </Card>
        <Card title="The error">
          <Text selectable variant="caption" tone="muted">
            {describeError(error)}
          </Text>
        </Card>
      </Cards>
    </Page>
  );
}
