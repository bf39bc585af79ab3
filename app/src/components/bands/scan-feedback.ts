import type { SessionChild } from '../../services/bands';

export interface ScanFeedback {
  tone: 'good' | 'warning' | 'danger' | 'info';
  /** Shown below the child's name. */
  message: string;
  /** Pauses scanning until the user confirms or cancels. */
  confirmation?: { label: string; onConfirm: () => ScanFeedback | Promise<ScanFeedback> };
}

export interface ScanRequest {
  /** Refuses the children of other sessions. */
  sessionId?: string;
  /** Keeps scanning when `onScan` returns nothing. Otherwise that closes the sheet. */
  isContinuous?: boolean;
  onScan: (child: SessionChild) => ScanFeedback | void | Promise<ScanFeedback | void>;
}
