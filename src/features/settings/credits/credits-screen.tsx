import { YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import appIcon from '@assets/images/icon.png';

import { CommunityGroup } from './community-group';
import { type Credit, CREDITS } from './credit-data';
import { CreditGroup } from './credit-group';
import { LicenceSheet } from './licence-sheet';
import { getAppConfig } from '../app-config';
import { COLUMNS_MAX_WIDTH, GroupColumns } from '../group-columns';

export function CreditsScreen(): ReactElement {
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);
  return (
    <Page title="Credits" hasBackButton maxWidth={COLUMNS_MAX_WIDTH}>
      <AppCard />
      <GroupColumns
        first={
          <>
            <CommunityGroup />
            <PrivacyGroup />
          </>
        }
        second={
          <>
            <CreditGroup title="Sounds" credits={CREDITS.sounds} onSelect={setSelectedCredit} />
            <CreditGroup title="Fonts" credits={CREDITS.fonts} onSelect={setSelectedCredit} />
            <RowGroup title="Software">
              <Row title="Open-source libraries" onPress={() => router.navigate('/settings/libraries')} />
            </RowGroup>
          </>
        }
      />
      {selectedCredit && <LicenceSheet credit={selectedCredit} onClose={() => setSelectedCredit(null)} />}
    </Page>
  );
}

function AppCard(): ReactElement {
  const colors = useColors();
  return (
    <Card flexDirection="row" alignItems="center" gap={SPACING.lg}>
      <Image aria-hidden source={appIcon} style={{ width: 88, height: 88, borderRadius: RADIUS.lg }} />
      <YStack flex={1} alignItems="flex-start" gap={SPACING.xs}>
        <Text variant="header">Stickwork</Text>
        <Text isMuted>Drum practice studio and rhythm game</Text>
        <Badge label={`Version ${getAppConfig().version}`} color={colors.primary} />
      </YStack>
    </Card>
  );
}

function PrivacyGroup(): ReactElement {
  return (
    <RowGroup title="Privacy">
      <Row
        icon="shield-checkmark"
        title="Stickwork collects no user data"
        subtitle="No account, adverts or tracking. Your progress and files stay on this device."
      />
      <Row
        icon="globe"
        title="Online only when you ask"
        subtitle="To download the sound pack, or to play a video link that you paste. That site has its own privacy terms."
      />
      <Row
        icon="reader"
        title="Your log is yours"
        subtitle="It’s off until you turn it on, and it leaves this device only if you share it."
      />
    </RowGroup>
  );
}
