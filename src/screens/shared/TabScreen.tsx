import { FingerShield } from '../../components/gestures/FingerShield';
import { Cards, Page, type CardsProps, type PageProps } from '../../components/layout/Page';
import { useAppState } from '../../hooks/useAppStore';
import { useIsOpenTab } from '../../hooks/useIsOpenTab';
import { useLayout } from '../../hooks/useLayout';
import { hasStorageFault } from '../../storage/snapshot';
import { hasFeatureBanner } from './FeatureBanners';
import { Notices } from './Notices';

interface Props extends PageProps, Omit<CardsProps, 'clearance'> {
  /** Changes whenever a tap has moved the cards. */
  layoutKey?: string;
}

/** A tab that opens, or a banner that goes, puts other controls under the finger. */
function TabShield() {
  const open = useIsOpenTab();
  const banners = useAppState((state) =>
    [hasFeatureBanner(state), hasStorageFault(state), !state.safetyOffer].join(),
  );
  return open && <FingerShield key={banners} />;
}

/** A tab: a title row, the app's banners, and cards that scroll under the tab bar. */
export function TabScreen({ title, icon, actions, layoutKey, ...cards }: Props) {
  const { tabBarHeight } = useLayout();
  return (
    <Page title={title} icon={icon} actions={actions}>
      <Notices steady={cards.steady} />
      <Cards clearance={tabBarHeight} {...cards} />
      <TabShield key={layoutKey} />
    </Page>
  );
}
