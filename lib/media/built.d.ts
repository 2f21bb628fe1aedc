declare module "@built/media" {
  const media: import("./types").MediaIndex;
  export default media;
}
