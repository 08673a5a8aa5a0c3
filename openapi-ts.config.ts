import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/api/backend/generated",
  plugins: [
    "@hey-api/typescript",
    { name: "@hey-api/client-axios", baseUrl: false, throwOnError: true },
    { name: "zod", requests: false },
    { name: "@hey-api/sdk", validator: { response: "zod" } },
  ],
});
