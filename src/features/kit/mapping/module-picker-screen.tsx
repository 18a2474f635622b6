import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { formatCount } from '@/lib/format-text';
import { BUILT_IN_PROFILES, suggestProfile } from '@/lib/midi/built-in-profiles';
import type { DrumModuleProfile } from '@/lib/midi/drum-module-profile';
import { type KitSetup, updateKnownKit, useKnownKitsStore } from '@/stores/kits/known-kits-store';

import { Columns } from '../columns';
import { customizeKitProfile } from '../custom-profiles';
import { KitPage } from '../kit-page';

const GROUPED_BRANDS = ['Alesis', 'Roland', 'Yamaha'];
const OTHER_BRANDS = 'Other modules';

function getBrand({ name }: DrumModuleProfile): string {
  return GROUPED_BRANDS.find((brand) => name.startsWith(brand)) ?? OTHER_BRANDS;
}

export function ModulePickerScreen(): ReactElement {
  return <KitPage title="Drum module" renderContent={(kit) => <ModulePicker kit={kit} />} />;
}

function ModulePicker({ kit }: { kit: KitSetup }): ReactElement {
  const customProfiles = useKnownKitsStore((knownKits) => knownKits.customProfiles);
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
        onPress={() => updateKnownKit(kit.name, { profileId: profile.id })}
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
            footer="Module not listed? Choose General MIDI, then run the pad check."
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
                onPress={() => customizeKitProfile(kit.name)}
              />
            )}
          </RowGroup>
          {brandGroups.slice(0, 2)}
        </>
      }
      right={brandGroups.slice(2)}
    />
  );
}
