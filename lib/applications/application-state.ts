import type { ApplicationStatus, PositionStatus } from '@/lib/api/generated/api.schemas';

export type ApplicationState = ApplicationStatus | Exclude<PositionStatus, 'open'>;

/** A pending application takes the status of its position once that is filled or closed. */
export function getApplicationState(
  application: { status: ApplicationStatus },
  position: { status: PositionStatus },
): ApplicationState {
  return application.status === 'pending' && position.status !== 'open'
    ? position.status
    : application.status;
}
