/** Why the app cannot get precise fixes. Each cause has its own explanation. */
export type LocationProblem = 'denied' | 'approximate' | 'servicesOff';

export type LocationAccess = 'granted' | LocationProblem;
