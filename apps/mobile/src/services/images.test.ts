import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { images } from "./images";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: "jpeg" },
}));

const encodeImage = async (width, height) => {
    const encodedFile = new File(Paths.cache, "encoded.jpg");
    encodedFile.write(Uint8Array.of(1));
    const image = { width, height, release: jest.fn(), saveAsync: jest.fn(async () => ({ uri: encodedFile.uri })) };
    const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
    ImageManipulator.manipulate.mockReturnValue(context);
    await images.encodeJpeg("file:///a.heic", 2400);
    return { image, context };
};

beforeEach(() => void jest.clearAllMocks());

it("picks up to maxCount library images without asking for a permission", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///a.heic" }] });

    expect(await images.pickImages("library", 4)).toEqual(["file:///a.heic"]);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        selectionLimit: 4,
    });
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
    [false, "denied"],
    [true, []],
])("with camera permission %s resolves a cancelled photo to %j", async (granted, expectedResult) => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted });
    launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await images.pickImages("camera", 4)).toEqual(expectedResult);
});

it.each([
    [4000, 3000, [[{ width: 2400 }]]],
    [3000, 4000, [[{ height: 2400 }]]],
    [2400, 600, []],
])("for a %d by %d image calls resize with %j", async (width, height, expectedCalls) => {
    expect((await encodeImage(width, height)).context.resize.mock.calls).toEqual(expectedCalls);
});

it("saves as JPEG", async () => {
    expect((await encodeImage(10, 10)).image.saveAsync).toHaveBeenCalledWith(
        expect.objectContaining({ format: "jpeg" })
    );
});
