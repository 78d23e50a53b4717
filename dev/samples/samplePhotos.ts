import { encodeDataUri } from "@/dev/fakes/imageFiles";

export const SAMPLE_PHOTO_SIZE = { width: 720, height: 900 };

/** One per photo. The photos cycle through the three sample profiles: index % 3 is the profile. */
export const SAMPLE_CAPTIONS = [
  "First light over six ridges. Worth the 4 a.m. alarm.\n\n#sunrise #mountains #landscape",
  "Sea green and oat, fresh from the kiln. In the shop on Friday.\n\n#ceramics #handmade",
  "The fog stayed all morning, and so did we.\n\n#hiking #forest",
  "Last minutes of the day from the harbour wall.\n\n#goldenhour #seascape",
  "New terracotta glaze, test number eleven. This is the one.\n\n#pottery #glaze",
  "Lunch break with a view. 14 km down, 9 to go.\n\n#trail #lake",
  "Desert haze, straight out of the camera. Prints available soon.\n\n#desert #print",
  "Midnight blue meets honey. Only six pairs made.\n\n#stoneware #smallbatch",
  "Took the long way home through the pines.\n\n#dusk #outdoors",
  "Clear water, no wind, nobody else around.\n\n#ocean #minimal",
  "Glaze ideas come from evenings like this one.\n\n#inspiration #studio",
  "Blue on blue on blue. Day three of the ridge walk.\n\n#ridgewalk #slowtravel",
];

const photos = require.context("./photos", false, /\.jpg$/);
const dataUris = new Map<string, string>();

/** Resolves to a data URI. `index` wraps around. Needs the bundler, so it runs only in a browser. */
export async function loadSamplePhoto(index: number): Promise<string> {
  const fileNames = photos.keys();
  const fileName = fileNames[index % fileNames.length] ?? "";
  let dataUri = dataUris.get(fileName);
  if (dataUri === undefined) {
    const response = await fetch(photos<{ uri: string }>(fileName).uri);
    dataUri = encodeDataUri(new Uint8Array(await response.arrayBuffer()), "image/jpeg");
    dataUris.set(fileName, dataUri);
  }
  return dataUri;
}
