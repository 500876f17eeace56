export const audioDevice = {
  reset() {
    Object.assign(this, { mode: {}, players: [], recordings: this.recordings ?? {} });
    for (const id of ['aaqib', 'malmo', 'sharif']) this.recordings[id] = `${id}.mp3`;
  },
  playing() {
    return this.players.filter((player) => player.playing).map(({ source }) => source);
  },
};
audioDevice.reset();

export async function setAudioModeAsync(mode) {
  audioDevice.mode = mode;
}

export function createAudioPlayer(source) {
  const player = {
    source,
    playing: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    released: false,
    remove() {},
    release: () => (player.released = true),
    addListener: (event, listener) => (player.report = listener),
  };
  audioDevice.players.push(player);
  return player;
}
