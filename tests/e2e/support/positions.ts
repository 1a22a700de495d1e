import { callApi } from '@/tests/e2e/support/api';

export function createPosition(owner, shoot, overrides = {}) {
  return callApi(owner, 'POST', '/positions', {
    shoot_id: shoot.id,
    trade: 'gaffer',
    title: 'Gaffer',
    ...overrides,
  });
}

export function createApplication(user, position, overrides = {}) {
  return callApi(user, 'POST', '/applications', { position_id: position.id, ...overrides });
}
