/** Detects lost envelopes from the sequence numbers of each peer. Envelopes may arrive out of order. */

interface Peer {
  nextSequence: number;
  /** Received sequence numbers above `nextSequence`. */
  pendingSequences: Set<number>;
  stalledTicks: number;
}

export const MAX_STALLED_TICKS = 4;

export function createLossDetector(onLoss: () => void) {
  const peers = new Map<string, Peer>();

  function addPeer(serverId: string, sequence: number): Peer {
    const peer = { nextSequence: sequence, pendingSequences: new Set<number>(), stalledTicks: 0 };
    peers.set(serverId, peer);
    if (sequence > 0) onLoss();
    return peer;
  }

  return {
    recordEnvelope(serverId: string, sequence: number) {
      const peer = peers.get(serverId) ?? addPeer(serverId, sequence);
      if (sequence >= peer.nextSequence) peer.pendingSequences.add(sequence);
      while (peer.pendingSequences.delete(peer.nextSequence)) {
        peer.nextSequence += 1;
        peer.stalledTicks = 0;
      }
    },

    /** Call once per heartbeat interval. A dead peer and a gap both stall `nextSequence`. */
    recordTick() {
      for (const [serverId, peer] of peers) {
        peer.stalledTicks += 1;
        if (peer.stalledTicks <= MAX_STALLED_TICKS) continue;
        peers.delete(serverId);
        onLoss();
      }
    },
  };
}
