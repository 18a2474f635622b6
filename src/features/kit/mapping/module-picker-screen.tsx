import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { formatCount } from '@/lib/format-text';
import { BUILT_IN_PROFILES, suggestProfile } from '@/lib/midi/built-in-profiles';
import type { DrumModuleProfile } from '@/lib/midi/drum-module-profile';
import { type KitSetup, useKnownKitsStore } from '@/stores/kits/known-kits-store';

import { Columns } from '../columns';
import { createKitProfile, selectKitProfile } from '../edit-kit';
import { KitPage } from '../kit-page';
import { ProfileActions } from './profile-actions';

const GROUPED_BRANDS = ['Alesis', 'Roland', 'Yamaha'];
const OTHER_BRANDS = 'Other modules';

function getBrand({ name }: DrumModuleProfile): string {
  return GROUPED_BRANDS.find((brand) => name.startsWith(brand)) ?? OTHER_BRANDS;
}

export function ModulePickerScreen(): ReactElement {
  return <KitPage title="Drum module" renderContent={(kit) => <ModulePicker kit={kit} />} />;
}

function ModulePicker({ kit }: { kit: KitSetup }): ReactElement {
  const { customProfiles } = kit;
  const otherKits = useKnownKitsStore((knownKits) => knownKits.kits).filter(({ name }) => name !== kit.name);
  const suggestedProfile = suggestProfile(kit.name);

  function renderProfileRow(profile: DrumModuleProfile): ReactElement {
    return (
      <Row
        key={profile.id}
        title={profile.name}
        icon="create"
        leading={
          profile.builtIn ? <Artwork seed={getBrand(profile)} icon="hardware-chip" size={32} radius={10} /> : undefined
        }
        subtitle={formatCount(Object.keys(profile.mapping).length, 'note')}
        isSelected={profile.id === kit.profile.id}
        onPress={() => selectKitProfile(kit.name, profile.id)}
      />
    );
  }

  const brandGroups = [...GROUPED_BRANDS, OTHER_BRANDS].map((brand) => (
    <RowGroup key={brand} title={brand}>
      {BUILT_IN_PROFILES.filter((profile) => profile !== suggestedProfile && getBrand(profile) === brand).map(
        renderProfileRow,
      )}
    </RowGroup>
  ));
  return (
    <Columns
      left={
        <>
          <RowGroup
            title={`Suggested for ${kit.name}`}
            footer="Module not listed? Choose its maker’s other models or General MIDI, then run the pad check."
          >
            {renderProfileRow(suggestedProfile)}
          </RowGroup>
          <RowGroup title="Your own">
            {customProfiles.map(renderProfileRow)}
            {customProfiles.length === 0 && (
              <Row
                icon="create"
                title="Custom"
                subtitle={`Starts as a copy of ${kit.profile.name}`}
                isSelected={false}
                onPress={() => createKitProfile(kit.name)}
              />
            )}
            {otherKits.flatMap((otherKit) =>
              otherKit.customProfiles.map((profile) => (
                <Row
                  key={`${otherKit.name}/${profile.id}`}
                  icon="copy"
                  title={`Copy ${profile.name}`}
                  subtitle={`From ${otherKit.name}, which keeps its own`}
                  onPress={() => createKitProfile(kit.name, profile)}
                />
              )),
            )}
          </RowGroup>
          <ProfileActions kit={kit} />
          {brandGroups.slice(0, 2)}
        </>
      }
      right={brandGroups.slice(2)}
    />
  );
}
