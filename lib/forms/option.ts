/** An entry of an OptionSheet. Options of one section must be consecutive. */
export interface Option {
  value: string;
  label: string;
  section: string;
  /** Searched along with the label. */
  keywords?: string;
}
