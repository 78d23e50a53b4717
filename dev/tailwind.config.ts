import config from "../tailwind.config";

export default { ...config, content: ["../app/**/*.tsx", "../components/**/*.tsx", "./**/*.tsx"] };
