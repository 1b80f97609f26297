export interface CheckResult {
  /** One line with the check's figures. */
  summary: string;
  /** Empty when the check passes. */
  errors: string[];
}
