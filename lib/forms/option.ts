/** An entry of an OptionSheet. Options of one section must be consecutive. */
export interface Option {
  value: string;
  label: string;
  /** A second line under the label. */
  detail?: string;
  section: string;
  /** Searched along with the label and the detail. */
  keywords?: string;
}
