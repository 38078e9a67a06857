import type { Find } from '@/domain/find';
import type { Coordinate } from '@/domain/geodesy';

/** A typical find of a locality. `abundance` is its largest count. */
export type FindTemplate = Pick<Find, 'speciesId'> & Partial<Find>;

export interface Locality {
  name: string;
  start: Coordinate;
  altitudeM: number;
  /** Selects the bends of the route, which all visits share. */
  routeSeed: number;
  setting: Pick<Find, 'habitat' | 'waterBody'>;
  findTemplates: readonly FindTemplate[];
}

export const DJETINJA: Locality = {
  name: 'Klisura Đetinje',
  start: { lat: 43.8462, lon: 19.7743 },
  altitudeM: 512,
  routeSeed: 11,
  setting: { habitat: 'forest', waterBody: 'stream' },
  findTemplates: [
    { speciesId: 'salamandra-salamandra', abundance: 2, notes: 'Under a beech log by the spring.' },
    { speciesId: 'bombina-variegata', abundance: 12, waterBody: 'puddle' },
    { speciesId: 'lacerta-viridis', sex: 'male', habitat: 'meadow', waterBody: 'none' },
    { speciesId: 'rana-graeca', identification: 'probable', stage: 'juvenile', abundance: 3 },
    { speciesId: 'natrix-natrix', stage: 'subadult', method: 'hand' },
    { speciesId: 'podarcis-muralis', abundance: 4, habitat: 'rocky', waterBody: 'none' },
    { speciesId: 'vipera-ammodytes', sex: 'female', habitat: 'rocky', waterBody: 'none' },
  ],
};

export const OBEDSKA_BARA: Locality = {
  name: 'Obedska bara',
  start: { lat: 44.7351, lon: 19.9862 },
  altitudeM: 76,
  routeSeed: 4,
  setting: { habitat: 'wetland', waterBody: 'ditch' },
  findTemplates: [
    { speciesId: 'bufo-bufo', abundance: 3 },
    { speciesId: 'bufo-bufo', dataType: 'roadkill' },
    { speciesId: 'rana-dalmatina', abundance: 2 },
    { speciesId: 'bufo-bufo', sex: 'male', abundance: 2 },
    { speciesId: 'hyla-arborea', sex: 'male', dataType: 'call', method: 'acoustic', abundance: 6 },
    { speciesId: 'triturus-dobrogicus', method: 'hand', notes: 'Пренет преко пута до канала.' },
  ],
};

export const DELIBLATO: Locality = {
  name: 'Deliblatska peščara',
  start: { lat: 44.8874, lon: 21.0921 },
  altitudeM: 158,
  routeSeed: 23,
  setting: { habitat: 'meadow', waterBody: 'none' },
  findTemplates: [
    { speciesId: 'podarcis-tauricus', abundance: 3 },
    { speciesId: 'lacerta-viridis' },
    { speciesId: 'zamenis-longissimus', dataType: 'exuvia', notes: 'Complete slough, 118 cm.' },
    { speciesId: 'coronella-austriaca', identification: 'probable' },
  ],
};

export const ZASAVICA: Locality = {
  name: 'Засавица',
  start: { lat: 44.9568, lon: 19.5224 },
  altitudeM: 79,
  routeSeed: 8,
  setting: { habitat: 'wetland', waterBody: 'pond' },
  findTemplates: [
    { speciesId: 'pelophylax-sp', identification: 'genus', abundance: 25 },
    { speciesId: 'emys-orbicularis', abundance: 4, notes: 'Сунчају се на обореном стаблу.' },
    { speciesId: 'lissotriton-vulgaris', sex: 'male', method: 'net', abundance: 5 },
    { speciesId: 'bombina-bombina', dataType: 'call', method: 'acoustic', abundance: 15 },
    { speciesId: 'rana-dalmatina', stage: 'egg', abundance: 30 },
  ],
};

export const KOPAONIK: Locality = {
  name: 'Kopaonik, Jankove bare',
  start: { lat: 43.3204, lon: 20.7736 },
  altitudeM: 1465,
  routeSeed: 15,
  setting: { habitat: 'wetland', waterBody: 'puddle' },
  findTemplates: [
    { speciesId: 'mesotriton-alpestris', method: 'net', abundance: 8 },
    { speciesId: 'rana-temporaria', abundance: 3 },
    { speciesId: 'zootoca-vivipara', habitat: 'meadow', waterBody: 'none' },
  ],
};

export const LOCALITIES = [DJETINJA, OBEDSKA_BARA, DELIBLATO, ZASAVICA, KOPAONIK];
