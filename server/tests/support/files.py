from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< >>\n%%EOF\n"


def encode_image(image_format="JPEG", image=None, **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (60, 40), "orange")).save(output, image_format, **save_options)
    return output.getvalue()


async def post_file(client, content, purpose="image"):
    return await client.post(
        "/files", files={"file": ("upload", content)}, data={"purpose": purpose}
    )


async def upload_file(client, content=None, purpose="image"):
    return (await post_file(client, content or encode_image(), purpose)).raise_for_status().json()
