/** Someone who travels in another's party. It has their member id, so nobody is in two. */
export type Companion = { kind: 'companion'; id: string; leadId: string; isChild: boolean };

export const noPartyRecords = { companion: {} };
