/**
 * The records that the app and the server exchange, as generated from `server/openapi.yaml`.
 *
 * An `…Input` type is what a device writes. The type without that suffix adds the fields that the
 * server assigns. Calculations accept the input types, so they also run on unsaved records.
 * Lengths are integer millimetres and amounts are integer VND. `null` marks a missing value.
 */
import type { components } from './schema';

type Schemas = components['schemas'];

export type WorkshopInput = Schemas['WorkshopInput'];
export type Workshop = Schemas['Workshop'];

export type ConstantCalibration = Schemas['ConstantCalibration'];
export type SystemConstant = Schemas['SystemConstant'];
export type SystemColor = Schemas['SystemColor'];
export type ProfileSystemInput = Schemas['ProfileSystemInput'];
export type ProfileSystem = Schemas['ProfileSystem'];
export type ProfileInput = Schemas['ProfileInput'];
export type Profile = Schemas['Profile'];
export type GlassTypeInput = Schemas['GlassTypeInput'];
export type GlassType = Schemas['GlassType'];
export type AccessoryInput = Schemas['AccessoryInput'];
export type Accessory = Schemas['Accessory'];
export type AccessorySetItem = Schemas['AccessorySetItem'];
export type AccessorySetInput = Schemas['AccessorySetInput'];
export type AccessorySet = Schemas['AccessorySet'];

export type ModelParameter = Schemas['ModelParameter'];
export type ModelVariable = Schemas['ModelVariable'];
export type ModelLayout = Schemas['ModelLayout'];
export type PartRule = Schemas['PartRule'];
export type DoorModelInput = Schemas['DoorModelInput'];
export type DoorModel = Schemas['DoorModel'];

export type Discount = Schemas['Discount'];
export type ExtraCharge = Schemas['ExtraCharge'];
export type ProjectInput = Schemas['ProjectInput'];
export type Project = Schemas['Project'];

export type Elevation = Schemas['Elevation'];
export type PriceOverride = Schemas['PriceOverride'];
export type CutPart = Schemas['CutPart'];
export type Pane = Schemas['Pane'];
export type DoorAccessory = Schemas['DoorAccessory'];
export type ProfileSnapshot = Schemas['ProfileSnapshot'];
export type GlassTypeSnapshot = Schemas['GlassTypeSnapshot'];
export type CatalogSnapshot = Schemas['CatalogSnapshot'];
export type DoorPrice = Schemas['DoorPrice'];
export type DoorInput = Schemas['DoorInput'];
export type Door = Schemas['Door'];

export type PlannedPiece = Schemas['PlannedPiece'];
export type BarPattern = Schemas['BarPattern'];
export type CutPlanInput = Schemas['CutPlanInput'];
export type CutPlan = Schemas['CutPlan'];
export type CutMarkInput = Schemas['CutMarkInput'];
export type CutMark = Schemas['CutMark'];

export type QuoteLine = Schemas['QuoteLine'];
export type QuoteContent = Schemas['QuoteContent'];
export type QuoteRevisionInput = Schemas['QuoteRevisionInput'];
export type QuoteRevision = Schemas['QuoteRevision'];

export type Account = Schemas['Account'];
export type AuthSession = Schemas['AuthSession'];
export type Member = Schemas['Member'];
export type SyncPage = Schemas['SyncPage'];

export type SyncFields = Pick<Project, 'workshopId' | 'updatedAt' | 'revision'>;
export type ProjectSummary = Pick<Project, 'doorCount' | 'subtotal' | 'thumbnails'>;
/** The calculated contents of one door set. */
export type DoorResult = Pick<
  DoorInput,
  'parts' | 'panes' | 'accessories' | 'elevation' | 'snapshot'
>;
/** What the user enters for a door. */
export type DoorSpec = Omit<DoorInput, keyof DoorResult | 'computedAt' | 'cost' | 'price'>;

export type Language = QuoteRevision['language'];
export type CutAngle = CutPart['startAngle'];
export type MaterialKind = Profile['material'];
export type ModelType = DoorModel['type'];
export type OpeningKind = ModelLayout['opening'];
export type HingeSide = Door['hingeSide'];
export type ProjectStatus = Project['status'];
