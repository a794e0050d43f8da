def build_spot_form(**overrides):
    defaults = {
        "name": "Cais do Sodré",
        "nameShort": "Sodré",
        "lat": 38.7055,
        "lon": -9.1445,
        "area": "city",
        "surface": "tile",
        "covered": "no",
        "access": "Beside the ferry terminal.",
    }
    return defaults | overrides
