/** The game master writes an enum value as a number when its decoder does not know the name. */
export type EnumValue = string | number;

export interface SourceStats {
  baseAttack?: number;
  baseDefense?: number;
  baseStamina?: number;
}

export interface TemporaryEvolution {
  tempEvoId?: EnumValue;
  stats?: SourceStats;
  typeOverride1?: string;
  typeOverride2?: string;
  specialMove?: EnumValue;
}

export interface SpeciesSettings {
  pokemonId: EnumValue;
  form?: EnumValue;
  familyId: EnumValue;
  pokemonClass?: string;
  type: string;
  type2?: string;
  stats?: SourceStats;
  quickMoves?: EnumValue[];
  cinematicMoves?: EnumValue[];
  eliteQuickMove?: EnumValue[];
  eliteCinematicMove?: EnumValue[];
  nonTmCinematicMoves?: EnumValue[];
  evolutionBranch?: { evolution?: EnumValue; form?: EnumValue; candyCost?: number }[];
  formChange?: {
    availableForm?: EnumValue[];
    moveReassignment?: { cinematicMoves?: { replacementMoves?: EnumValue[] }[] };
  }[];
  tempEvoOverrides?: TemporaryEvolution[];
  shadow?: { shadowChargeMove: EnumValue; purifiedChargeMove: EnumValue };
}

export interface MoveSettings {
  movementId: EnumValue;
  pokemonType: string;
  power?: number;
  energyDelta?: number;
  durationMs?: number;
  vfxName?: string;
}

/** One element of GAME_MASTER.json, reduced to the fields that the normalizer reads. */
export interface GameMasterTemplate {
  templateId: string;
  data: {
    pokemonSettings?: SpeciesSettings;
    pokemonExtendedSettings?: { breadOverrides?: { breadMode?: EnumValue }[] };
    moveSettings?: MoveSettings;
    megaEvoLevelSettings?: {
      level?: number;
      pokemonId?: EnumValue;
      effects?: { selfCpBoostAdditionalLevel?: number };
    };
    sourdoughMoveMappingSettings?: {
      mappings: { pokemonId: EnumValue; form?: EnumValue; move: EnumValue }[];
    };
  };
}
